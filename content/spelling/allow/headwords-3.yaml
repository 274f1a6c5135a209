გლოვო: Brand name Glovo; nominative of გლოვოდან.
გლუტენი: Loanword, gluten; nominative of გლუტენის.
ნავთლუღი: Tbilisi district name; nominative of ნავთლუღიდან.
ანაფილაქსია: Medical loanword, anaphylaxis; ანაფილაქსიაა without the copula.
ენდრო: Madder; vowel-stem nominative of ენდროთი.
ინვოისი: Loanword, invoice; nominative of ინვოისს.
მანიკიური: Loanword, manicure; nominative of მანიკიურზე.
ვანილი: Loanword, vanilla; nominative of ვანილის.
ინსტაგრამი: Brand name Instagram; nominative of ინსტაგრამზე.
ინსულტი: Medical loanword, stroke; ინსულტია without the copula.
სანტექნიკოსი: Plumber, სან- plus ტექნიკოსი; nominative of სანტექნიკოსს.
ინჰალატორი: Medical loanword, inhaler; nominative of ინჰალატორს.
პარაპლანი: Loanword, paraglider; nominative of პარაპლანით.
მოპატიჟება: Verbal noun მო-პატიჟ-ებ-ა, invitation; nominative of მოპატიჟებისთვის.
პენიცილინი: Medical loanword, penicillin; nominative of პენიცილინზე.
რადიატორი: Loanword, radiator; singular of რადიატორები.

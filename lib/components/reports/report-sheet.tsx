import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useEffect } from "react";
import { Controller, type FieldErrors, useForm } from "react-hook-form";
import { AccessibilityInfo } from "react-native";
import * as z from "zod/mini";

import { usePhrasebook } from "@/lib/hooks/use-pack";
import { closeSheet } from "@/lib/hooks/use-sheet-store";
import { useSubmitReport } from "@/lib/hooks/use-submit-report";
import { describeTarget, REPORT_TYPE_LABELS } from "@/lib/reports/report-labels";
import {
  commentSchema,
  countCharacters,
  emailSchema,
  MAX_COMMENT_LENGTH,
  type ReportTarget,
  reportTypeSchema,
} from "@/lib/reports/schema";
import { showSaveFailureToast, showToast } from "@/lib/toasts";

import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { ChoiceGroup } from "../common/choice-group";
import { Sheet } from "../common/sheet";
import { SheetTextField } from "./sheet-text-field";

const formSchema = z.object({
  type: reportTypeSchema,
  comment: commentSchema,
  email: z.pipe(
    z.transform((text: string) => (text.trim() === "" ? undefined : text.trim())),
    z.optional(emailSchema),
  ),
});

type FormValues = z.input<typeof formSchema>;

const EMPTY_FORM: FormValues = { type: "translation", comment: "", email: "" };
const TYPE_CHOICES = reportTypeSchema.options.map((value) => ({ value, label: REPORT_TYPE_LABELS[value] }));

/** Unsent text by target, so that dismissing the sheet loses nothing. */
const drafts = new Map<string, FormValues>();

export function ReportSheet({ target }: { target: ReportTarget }): ReactElement {
  const phrasebook = usePhrasebook();
  const submitReport = useSubmitReport();
  const draftKey = `${target.targetKind}/${target.targetId}`;
  const { control, handleSubmit, subscribe, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: drafts.get(draftKey) ?? EMPTY_FORM,
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => drafts.set(draftKey, values) }),
    [subscribe, draftKey],
  );

  async function sendReport(values: z.output<typeof formSchema>): Promise<void> {
    try {
      await submitReport({ ...target, ...values });
    } catch {
      showSaveFailureToast();
      return;
    }
    drafts.delete(draftKey);
    closeSheet();
    showToast("Thank you. Your report’s status is in Settings.");
  }

  return (
    <Sheet title="Report a problem">
      <AppText color="secondaryText">{describeTarget(phrasebook, target)}</AppText>
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <ChoiceGroup label="Problem type" choices={TYPE_CHOICES} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="comment"
        render={({ field, fieldState }) => (
          <SheetTextField
            label="Comment"
            hint={`${countCharacters(field.value.trim())}/${MAX_COMMENT_LENGTH}`}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            multiline
          />
        )}
      />
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <SheetTextField
            label="E-mail (optional)"
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      />
      <Button
        label="Send"
        isBusy={formState.isSubmitting}
        onPress={() => void handleSubmit(sendReport, announceErrors)()}
      />
      <AppText variant="caption" color="secondaryText">
        A report carries what you enter here, the item it is about, the time, the content version and a random id for
        this install.
      </AppText>
    </Sheet>
  );
}

/** iOS has no live regions. */
function announceErrors({ comment, email }: FieldErrors<FormValues>): void {
  AccessibilityInfo.announceForAccessibility((comment ?? email)?.message ?? "");
}

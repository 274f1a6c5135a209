// The components whose libraries and data the first screen does not need. Load them through deferred-components.tsx.

// Imports are otherwise evaluated at first use, which would delay the first sheet.
import "@gorhom/bottom-sheet";
import "react-native-gesture-handler";
import "react-native-reanimated";

export { SavedScreen } from "../saved/saved-screen";
export { LicensesScreen, LicenseTextScreen } from "../settings/licenses-screen";
export { ShowScreen } from "../show/show-screen";
export { AllWordsScreen } from "../words/all-words-screen";
export { SheetHost } from "./sheet-host";

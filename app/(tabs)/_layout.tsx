export { TabNavigator as default } from "@/lib/components/app-shell/tab-navigator";

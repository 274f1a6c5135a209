export { NotFoundScreen as default } from "@/lib/components/common/not-found-screen";

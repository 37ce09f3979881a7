export { TrimScreen as default } from "../../../src/features/trim/components/TrimScreen";

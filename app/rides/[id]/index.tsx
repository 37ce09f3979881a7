export { RideDetailScreen as default } from "../../../src/features/rideDetail/components/RideDetailScreen";

export { RideMapScreen as default } from "../../../src/features/rideDetail/components/RideMapScreen";

export { StationScreen as default } from '../../../src/components/station/StationScreen';

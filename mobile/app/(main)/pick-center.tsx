export { PickCenterScreen as default } from '../../src/components/map/PickCenterScreen';

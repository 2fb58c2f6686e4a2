/** By the names that the layers in src/map use. */
export const PIN_IMAGES: Record<string, number> = {
  'pill-low': require('../../../assets/map/pins/pill-low.png'),
  'pill-middle': require('../../../assets/map/pins/pill-middle.png'),
  'pill-high': require('../../../assets/map/pins/pill-high.png'),
  'pill-inactive': require('../../../assets/map/pins/pill-inactive.png'),
  'wide-pill-low': require('../../../assets/map/pins/wide-pill-low.png'),
  'wide-pill-middle': require('../../../assets/map/pins/wide-pill-middle.png'),
  'wide-pill-high': require('../../../assets/map/pins/wide-pill-high.png'),
  'wide-pill-inactive': require('../../../assets/map/pins/wide-pill-inactive.png'),
  'disc-low': require('../../../assets/map/pins/disc-low.png'),
  'disc-middle': require('../../../assets/map/pins/disc-middle.png'),
  'disc-high': require('../../../assets/map/pins/disc-high.png'),
  'disc-inactive': require('../../../assets/map/pins/disc-inactive.png'),
  favorite: require('../../../assets/map/pins/favorite.png'),
};

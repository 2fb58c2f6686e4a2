export { SourcesScreen as default } from '../../src/components/settings/SourcesScreen';

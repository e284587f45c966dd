export { importSampleIndex } from '../../dev/sampleIndex.js';

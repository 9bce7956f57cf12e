import type { ImageRequireSource } from 'react-native';

declare const source: ImageRequireSource;
export default source;

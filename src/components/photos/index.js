export { PhotoField } from './PhotoField';
export { PhotoStrip } from './PhotoStrip';
export { PhotoThumbnail } from './PhotoThumbnail';

export const mediaMessages = {
  PHOTO_MISSING: {
    status: 400,
    en: 'Send the photo as the multipart field “file”',
    zh: '请通过 multipart 的 file 字段上传照片',
  },
  PHOTO_TOO_LARGE: {
    status: 413,
    en: 'The photo is larger than {limitMb} MB',
    zh: '照片不能超过 {limitMb} MB',
  },
  PHOTO_DIMENSIONS_TOO_LARGE: {
    status: 413,
    en: 'The photo exceeds {megapixels} megapixels, or {sidePixels} pixels on one side',
    zh: '照片不能超过 {megapixels} 兆像素，且单边不能超过 {sidePixels} 像素',
  },
  PHOTO_FORMAT_UNSUPPORTED: {
    status: 400,
    en: 'Use a JPEG, PNG or WebP photo. HEIC and other formats aren’t supported',
    zh: '请使用 JPEG、PNG 或 WebP 格式的照片，不支持 HEIC 等其他格式',
  },
  PHOTO_CORRUPT: {
    status: 400,
    en: 'The photo is damaged or incomplete. Choose it again',
    zh: '照片已损坏或不完整，请重新选择',
  },
  PHOTO_UPLOAD_UNFINISHED: {
    en: 'Photo {position} isn’t uploaded yet. Wait for it, retry it or remove it',
    zh: '第 {position} 张照片尚未上传完成，请稍候、重试或将其删除',
  },
  PHOTO_NOT_UPLOADED: {
    status: 400,
    en: 'This photo isn’t available. Remove it and upload it again',
    zh: '照片已失效，请删除后重新上传',
  },
};

export const mediaFieldLabels = {
  size: { en: 'Size', zh: '尺寸' },
};

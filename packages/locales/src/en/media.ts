export default {
  errors: {
    FILE_EMPTY: "This file is empty. Choose another.",
    FILE_DAMAGED: "This file is damaged or incomplete. Choose another.",
    FILE_NOT_PHOTO: "This file is not a photo. Choose a JPEG, PNG or WebP picture.",
    FILE_NOT_PDF: "This file is not a PDF.",
    PHOTO_IS_HEIC: "This photo is in HEIC format. Save it as JPEG and add it again.",
    PHOTO_TOO_LARGE: "A photo can be at most {{limit, megabytes}}.",
    PHOTO_TOO_MANY_PIXELS: "A photo can be at most {{megapixels}} megapixels.",
    PDF_TOO_LARGE: "A PDF can be at most {{limit, megabytes}}.",
    UPLOAD_QUOTA_FULL:
      "Your uploads have reached the limit of {{limit, megabytes}}. You can still send text.",
    UPLOAD_NOT_FOUND:
      "Attachment {{position}} is not among your uploads. Remove it and add it again.",
  },
};

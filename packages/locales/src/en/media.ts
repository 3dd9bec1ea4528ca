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
    PHOTO_GONE: "This photo is no longer on the device. Remove it and add it again.",
  },
  photo: "Photo",
  camera: "Take a photo",
  library: "Choose photo",
  preparing: "Preparing photos",
  uploading: "Photo {{position}} is uploading",
  uploaded: "Photo {{position}} is uploaded",
  failed: "Photo {{position}} was not uploaded",
  retry: "Retry photo {{position}}",
  retryShort: "Retry",
  remove: "Remove photo {{position}}",
  needsAccess:
    "Attachments need access to your camera or photos. You can still send this without them.",
  openSettings: "Open settings",
  unreadable:
    "{{name}} is damaged or is not a picture that this device can read. Try a JPEG or PNG.",
  pickFailed: "No photo could be added. Choose a JPEG, PNG or WebP picture.",
  photoOf: "{{label}}: photo {{position}} of {{total}}",
  previous: "{{label}}: previous photo",
  next: "{{label}}: next photo",
  fullSize: "Open at full size",
};

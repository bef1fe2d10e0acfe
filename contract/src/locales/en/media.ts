export default {
  noPhotos: 'Add at least one photo.',
  tooMany: 'You can add up to {{max}} photos.',
  repeated: 'The same photo is in here twice.',
  empty: 'This file is empty.',
  notAPhoto: 'This file isn’t a photo. Use a JPEG, PNG or WebP.',
  damaged: 'This photo is cut off or damaged. Pick it again, or take a new one.',
  heic: 'HEIC photos can’t be read here. Save it as a JPEG, or add it from the phone app.',
  tooManyPixels: 'This photo has more than {{megapixels}} megapixels. Use a smaller one.',
  tooManyUnused: 'You have uploaded {{max}} photos that aren’t used yet. Try again tomorrow.',
  gone: 'A photo is no longer available. Add it again.',
  otherAudience: 'A photo can’t be both private and public. Upload it again to use it here.',
};

export function createPhotoServiceMock() {
  return { pickFromGallery: jest.fn().mockResolvedValue('file:///picked.jpg') };
}

import { File, Paths } from "expo-file-system";

import { filesGateway } from "@/services/gateways/expo/files";

function createPickedPhoto() {
  const file = new File(Paths.cache, "ImageManipulator", "photo.jpg");
  file.create({ intermediates: true, overwrite: true });
  file.write("pixels");
  return file;
}

it("keeps a stored file after the system purges the cache", async () => {
  const photo = createPickedPhoto();
  const key = await filesGateway.storeFile(photo.uri);
  photo.delete();
  const part = await filesGateway.createFormPart(key);
  expect(await part.text()).toBe("pixels");
});

it("rejects the form part of a deleted file", async () => {
  const key = await filesGateway.storeFile(createPickedPhoto().uri);
  await filesGateway.deleteFile(key);
  await expect(filesGateway.createFormPart(key)).rejects.toThrow(key);
});

it("deletes stored files and the picker's output", async () => {
  const photo = createPickedPhoto();
  const storedFile = new File(filesGateway.getFileUri(await filesGateway.storeFile(photo.uri)));
  await filesGateway.deleteAllFiles();
  expect([photo.exists, storedFile.exists]).toEqual([false, false]);
});

it("keeps a download in its directory when the name contains a slash", async () => {
  const uri = await filesGateway.downloadFile({
    url: "https://api.slopeday.invalid/invoices/1/pdf",
    headers: {},
    fileName: "2027/0014.pdf",
  });
  expect(uri).toBe(new File(Paths.cache, "downloads", "2027-0014.pdf").uri);
});

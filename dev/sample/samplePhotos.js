import { storePhoto } from "@/workflows/photos";

const WIDTH = 1200;
const HEIGHT = 900;
// The index of the record that gets each photo.
const RECORD_INDEXES = [0, 0, 0, 0, 1, 3];

function drawLandscape(seed) {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext("2d");
  const hue = 265 - seed * 47;

  const sky = context.createLinearGradient(0, 0, 0, HEIGHT * 0.7);
  sky.addColorStop(0, `hsl(${hue} 70% 60%)`);
  sky.addColorStop(1, "hsl(30 100% 80%)");
  context.fillStyle = sky;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  context.fillStyle = "hsl(48 100% 92%)";
  context.arc(420 + seed * 70, 400, 110, 0, 2 * Math.PI);
  context.fill();

  for (let layer = 0; layer < 4; layer += 1) {
    context.fillStyle = `hsl(${hue} 45% ${56 - layer * 12}%)`;
    context.beginPath();
    context.moveTo(0, HEIGHT);
    for (let x = 0; x <= WIDTH; x += 10) {
      context.lineTo(
        x,
        500 + layer * 95 + 55 * Math.sin(x / 170 + layer * 2 + seed),
      );
    }
    context.lineTo(WIDTH, HEIGHT);
    context.fill();
  }
  return canvas.convertToBlob({ type: "image/jpeg" });
}

export async function storeSamplePhotos(services, records) {
  const photos = [];
  for (const [index, recordIndex] of RECORD_INDEXES.entries()) {
    if (recordIndex >= records.length) break;
    const uri = URL.createObjectURL(await drawLandscape(index));
    photos.push({
      ...(await storePhoto(services, uri)),
      id: `sample-photo-${index}`,
      recordId: records[recordIndex].id,
      order: index - RECORD_INDEXES.indexOf(recordIndex),
    });
  }
  return photos;
}

import sharp from 'sharp';
import type { JsonClient } from '../server/json-client';

/** Uploads a generated image headed `title`, and returns its attachment id. */
export async function uploadCertificate(client: JsonClient, title: string): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="640" font-family="serif" text-anchor="middle">
    <rect width="900" height="640" fill="ivory"/>
    <rect x="30" y="30" width="840" height="580" fill="none" stroke="darkslateblue" stroke-width="10"/>
    <text x="450" y="220" font-size="60">${title}</text>
    <text x="450" y="300" font-size="32">Sample for the demo</text>
    <circle cx="450" cy="450" r="70" fill="goldenrod"/>
  </svg>`;
  const form = new FormData();
  form.append('file', new Blob([await sharp(Buffer.from(svg)).jpeg().toBuffer()]), `${title}.jpg`);
  return (await client.post('/attachments', form)).id;
}

import { startBuiltPreview } from '../../dev/built-preview';

/** Playwright's global setup. It returns the teardown. */
export default async function servePreview() {
  const preview = await startBuiltPreview();
  process.env.BUILT_PREVIEW_URL = preview.url;
  return preview.close;
}

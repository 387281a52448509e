const FONT_URLS_BY_PATH = import.meta.glob<string>('../../apps/mobile/assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

/** Registers each bundled font under its file name, as Android does. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS_BY_PATH).map(async ([path, url]) => {
      const fontFamily = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
      document.fonts.add(await new FontFace(fontFamily, `url("${url}")`).load());
    }),
  );
}

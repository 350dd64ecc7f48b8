const files = import.meta.glob<string>(
  '../../node_modules/@expo-google-fonts/*/{400Regular,500Medium,600SemiBold,700Bold}/*.ttf',
  {
    eager: true,
    query: '?url',
    import: 'default',
    exhaustive: true,
  },
);

/** Registers the app's fonts under the names that they have on a phone, and loads the Latin ones. */
export async function loadFonts(): Promise<void> {
  const faces = Object.entries(files).map(([path, url]) => {
    const name = path.replace(/.*\/(\w+)_\d+(\w+)\.ttf$/, '$1-$2');
    return new FontFace(name, `url(${url})`);
  });
  faces.forEach(face => document.fonts.add(face));
  await Promise.all(faces.filter(face => face.family.startsWith('Inter')).map(face => face.load()));
}

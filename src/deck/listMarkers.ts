// Word copies its bullets as "o" or as Symbol and Wingdings characters (U+F020 to U+F0FF).
const BULLET_PATTERN = /^\s*(?:[•◦▪▫‣·●○■□◆・➢➤►▸✓✔☐\uF020-\uF0FF]\uFE0F?\s*|[-–—*]\s+|o\t)/;
// Latin, Arabic, Persian or full-width digits, one letter, or a lower-case Roman numeral.
const NUMBER_PATTERN =
  /^\s*[(（]?(?:[0-9٠-٩۰-۹０-９]{1,2}|[a-z]|[ivx]{2,4}|[A-Z](?=\)|\.\t))(?:[.)]\s+|[、．）](?![0-9０-９])\s*)/;

export function removeBulletMarker(line: string): string {
  return line.replace(BULLET_PATTERN, '');
}

export function removeListMarkers(lines: string[]): string[] {
  // A single number, as in "3. Quartal", is content.
  const isNumbered = lines.filter((line) => NUMBER_PATTERN.test(line)).length > 1;
  return lines.map((line) =>
    removeBulletMarker(isNumbered ? line.replace(NUMBER_PATTERN, '') : line)
  );
}

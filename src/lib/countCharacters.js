/** Counts code points, so that an emoji outside the BMP is one character and not two. */
export default function countCharacters(text) {
  return [...text.normalize("NFC")].length;
}

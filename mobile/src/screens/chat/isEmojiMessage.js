/** One to three flags or emoji, each with any variation selector, skin tone and joined pictographs. */
const EMOJI_MESSAGE_PATTERN =
  /^(?:(?:[\u{1F1E6}-\u{1F1FF}]{2}|\p{Extended_Pictographic}(?:\uFE0F|[\u{1F3FB}-\u{1F3FF}]|\u200D\p{Extended_Pictographic})*) ?){1,3}$/u;

export function isEmojiMessage(text) {
  return EMOJI_MESSAGE_PATTERN.test(text);
}

// Product limits that the app and the server both enforce.

export const FREE_DAILY_ANSWER_LIMIT = 20;
export const DIAGNOSTIC_ITEM_COUNT = 60;
export const UPCOMING_ITEM_COUNT = 40;

export const MIN_CUSTOM_SET_COUNT = 5;
export const MAX_CUSTOM_SET_COUNT = 50;
export const MAX_FREE_CUSTOM_SET_COUNT = 10;

export const TUTOR_DAILY_MESSAGE_LIMIT = 60;
export const MAX_UPLOAD_BATCH_SIZE = 100;
export const MAX_ITEM_LOOKUP_COUNT = 50;
export const MAX_ANSWER_DURATION_MS = 3_600_000;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

// Text lengths, in UTF-16 code units.
export const MAX_CUSTOM_SET_NAME_LENGTH = 60;
export const MAX_DISPLAY_NAME_LENGTH = 40;
/** The longest address that SMTP can deliver to. */
export const MAX_EMAIL_LENGTH = 254;
export const MAX_FLASHCARD_FRONT_LENGTH = 2_000;
export const MAX_FLASHCARD_BACK_LENGTH = 4_000;
export const MAX_REPORT_COMMENT_LENGTH = 1_000;
export const MAX_TUTOR_MESSAGE_LENGTH = 2_000;
export const MAX_STEM_LENGTH = 4_000;
export const MAX_CHOICE_KEY_LENGTH = 8;
export const MAX_CHOICE_TEXT_LENGTH = 1_000;
export const MAX_CHOICE_EXPLANATION_LENGTH = 1_000;
export const MAX_RATIONALE_LENGTH = 4_000;
export const MAX_TOPIC_LENGTH = 120;
export const MAX_UNIT_LENGTH = 40;
export const MAX_PASSAGE_TITLE_LENGTH = 200;
export const MAX_PASSAGE_TEXT_LENGTH = 6_000;

export const MIN_CHOICE_COUNT = 2;
export const MAX_CHOICE_COUNT = 8;
/** Largest absolute item difficulty, in logits. */
export const MAX_DIFFICULTY = 4;

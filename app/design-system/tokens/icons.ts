import add from '@iconify-icons/fluent/add-24-filled';
import alert from '@iconify-icons/fluent/alert-24-filled';
import alertOff from '@iconify-icons/fluent/alert-off-24-filled';
import reset from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import download from '@iconify-icons/fluent/arrow-download-24-filled';
import back from '@iconify-icons/fluent/arrow-left-24-filled';
import repeat from '@iconify-icons/fluent/arrow-repeat-all-24-filled';
import undo from '@iconify-icons/fluent/arrow-undo-24-filled';
import upload from '@iconify-icons/fluent/arrow-upload-24-filled';
import book from '@iconify-icons/fluent/book-open-24-filled';
import calendar from '@iconify-icons/fluent/calendar-ltr-24-filled';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import checkmarkCircle from '@iconify-icons/fluent/checkmark-circle-24-filled';
import chevronDown from '@iconify-icons/fluent/chevron-down-24-filled';
import chevronRight from '@iconify-icons/fluent/chevron-right-24-filled';
import chevronUp from '@iconify-icons/fluent/chevron-up-24-filled';
import paste from '@iconify-icons/fluent/clipboard-paste-24-filled';
import clock from '@iconify-icons/fluent/clock-24-filled';
import appearance from '@iconify-icons/fluent/dark-theme-24-filled';
import deleteIcon from '@iconify-icons/fluent/delete-24-filled';
import close from '@iconify-icons/fluent/dismiss-24-filled';
import documentIcon from '@iconify-icons/fluent/document-text-24-filled';
import edit from '@iconify-icons/fluent/edit-24-filled';
import error from '@iconify-icons/fluent/error-circle-24-filled';
import eye from '@iconify-icons/fluent/eye-24-filled';
import eyeOff from '@iconify-icons/fluent/eye-off-24-filled';
import flag from '@iconify-icons/fluent/flag-24-filled';
import hourglass from '@iconify-icons/fluent/hourglass-24-filled';
import info from '@iconify-icons/fluent/info-24-filled';
import keyboard from '@iconify-icons/fluent/keyboard-24-filled';
import library from '@iconify-icons/fluent/library-24-filled';
import hint from '@iconify-icons/fluent/lightbulb-24-filled';
import language from '@iconify-icons/fluent/local-language-24-filled';
import lock from '@iconify-icons/fluent/lock-closed-24-filled';
import mic from '@iconify-icons/fluent/mic-24-filled';
import micOff from '@iconify-icons/fluent/mic-off-24-filled';
import next from '@iconify-icons/fluent/next-24-filled';
import pause from '@iconify-icons/fluent/pause-24-filled';
import personVoice from '@iconify-icons/fluent/person-voice-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import previous from '@iconify-icons/fluent/previous-24-filled';
import search from '@iconify-icons/fluent/search-24-filled';
import settings from '@iconify-icons/fluent/settings-24-filled';
import sparkle from '@iconify-icons/fluent/sparkle-24-filled';
import speaker from '@iconify-icons/fluent/speaker-2-24-filled';
import speakerOff from '@iconify-icons/fluent/speaker-off-24-filled';
import star from '@iconify-icons/fluent/star-24-filled';
import stop from '@iconify-icons/fluent/stop-24-filled';
import target from '@iconify-icons/fluent/target-arrow-24-filled';
import textSize from '@iconify-icons/fluent/text-font-size-24-filled';
import timer from '@iconify-icons/fluent/timer-24-filled';
import warning from '@iconify-icons/fluent/warning-24-filled';
import offline from '@iconify-icons/fluent/wifi-off-24-filled';

export const icons = {
  add,
  alert,
  alertOff,
  appearance,
  back,
  book,
  calendar,
  checkmark,
  checkmarkCircle,
  chevronDown,
  chevronRight,
  chevronUp,
  clock,
  close,
  delete: deleteIcon,
  document: documentIcon,
  download,
  edit,
  error,
  eye,
  eyeOff,
  flag,
  hint,
  hourglass,
  info,
  keyboard,
  language,
  library,
  lock,
  mic,
  micOff,
  next,
  offline,
  paste,
  pause,
  personVoice,
  play,
  previous,
  repeat,
  reset,
  search,
  settings,
  sparkle,
  speaker,
  speakerOff,
  star,
  stop,
  target,
  textSize,
  timer,
  undo,
  upload,
  warning,
};

export type IconName = keyof typeof icons;

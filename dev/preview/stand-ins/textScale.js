import { Dimensions } from 'react-native';

// A browser has no system text size. Chromium enlarges text alone while it emulates a tablet.
const scale = Number(sessionStorage.getItem('textScale') ?? 1);
document.documentElement.style.setProperty('--text-size', `${scale * 100}%`);

function addFontScale({ window }) {
  window.fontScale = scale;
}
addFontScale({ window: Dimensions.get('window') });
Dimensions.addEventListener('change', addFontScale);

export function setTextScale(next) {
  sessionStorage.setItem('textScale', next);
  location.reload();
}

@font-face {
  font-family: Fraunces-Bold;
  src: url('../../assets/fonts/Fraunces-Bold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../../assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../assets/fonts/PlusJakartaSans-Bold.ttf');
}

body {
  overflow: hidden;
  color-scheme: light dark;
  background: var(--color-linen);
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

/* A phone draws no scrollbar track, and no focus ring inside a field's own border. */
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus,
[tabindex='-1']:focus {
  outline: none;
}
input.text-transparent {
  caret-color: transparent;
  opacity: 0;
}

.phone-frame {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  overflow: hidden;
  border: 10px solid var(--color-scrim);
  border-radius: 40px;
  background: var(--color-linen);
}

/*
 * A phone keeps a covered screen or an unfocused tab laid out, and does not draw it. Without layout,
 * its lists would measure rows as zero.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}

/* On a phone, text in a row can shrink below its longest word. */
:where([dir='auto']) {
  min-width: 0;
}

/* On a phone, an icon in a row does not shrink. */
svg {
  flex-shrink: 0;
}

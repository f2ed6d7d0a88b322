/*
 * On a wide window <body> is the phone. Sheets and dialogs are fixed-position children of <body>,
 * so containment keeps them inside the frame, and the panel is mounted beside <body>.
 * The breakpoint equals WIDE_WINDOW_WIDTH in simulator-shell.tsx.
 */
@media (min-width: 900px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: rgb(var(--color-border));
  }

  html > body,
  html > aside {
    display: flex;
    flex: none;
    flex-direction: column;
    height: min(860px, 100vh - 48px);
    contain: strict;
    background: rgb(var(--color-background));
  }

  html > body {
    width: 400px;
    border-radius: 32px;
    box-shadow:
      0 0 0 8px #05060a,
      0 24px 48px rgb(0 0 0 / 0.25);
  }

  html > aside {
    width: 420px;
    border-radius: 24px;
  }
}

@media (max-width: 899.98px) {
  html > aside {
    display: none;
  }
}

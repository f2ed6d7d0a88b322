/**
 * Android hides a dialog window from screen readers while another one covers it. React Native Web
 * only removes its role, so this makes a modal inert for as long as it has none.
 */
export function disableCoveredModals(): void {
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement && target.hasAttribute("aria-modal")) {
        target.inert = !target.hasAttribute("role");
      }
    }
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ["role"] });
}

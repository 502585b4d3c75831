export function HomeScreenHelp() {
  return (
    <details className="panel browser-only">
      <summary>Add to your home screen</summary>
      <div className="stack">
        <p>
          <strong>iPhone:</strong> in Safari, tap Share, then Add to Home
          Screen.
        </p>
        <p>
          <strong>Android:</strong> in Chrome, open the menu, then tap Add to
          Home screen.
        </p>
        <p className="hint">
          This page is your card, so keep its link to yourself. If you lose it,
          ask at the counter.
        </p>
      </div>
    </details>
  );
}

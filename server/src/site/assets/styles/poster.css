/* Every length is relative to the frame's width, so the screen shows what is printed. */
.poster-frame {
  container-type: inline-size;
  max-width: 34rem;
}
.poster {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  gap: 3cqw;
  height: 132cqw;
  padding: 7cqw 6cqw;
  border-radius: 4cqw;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 3.6cqw;
  text-align: center;
  box-shadow: inset 0 0 0 1px rgb(0 0 0 / 8%);
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.poster .brand-mark {
  flex-wrap: wrap;
  justify-content: center;
  gap: 1cqw 3cqw;
  width: 100%;
  font-size: 4.6cqw;
}
.poster :is(.brand-logo, .brand-monogram) {
  max-height: 12cqw;
  border-radius: 3cqw;
  font-size: 7cqw;
}
.poster .brand-monogram {
  width: 12cqw;
  height: 12cqw;
}
.poster h2 {
  margin-bottom: 2.5cqw;
  font-size: 10cqw;
  line-height: 1.05;
  text-wrap: balance;
}
.poster-offer {
  font-size: 4.2cqw;
  line-height: 1.3;
  text-wrap: balance;
}
.poster .qr-code {
  flex: 0 1 48cqw;
  width: auto;
  min-height: 0;
  border-radius: 4cqw;
}
.poster-url {
  font-size: 2.8cqw;
}

@page {
  margin: 12mm;
}
@media print {
  body {
    background: none;
  }
  .top-bar,
  .owner-navigation,
  .page-header:has(~ .poster-frame) {
    display: none;
  }
  .owner-shell {
    display: block;
    padding: 0;
  }
  .poster-frame {
    max-width: 186mm;
    break-inside: avoid;
  }
}

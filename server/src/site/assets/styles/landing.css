.top-bar:has(+ main .hero),
.hero,
.features {
  padding-inline: max(20px, 50% - 32rem);
}
.hero {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding-block: clamp(32px, 6vw, 72px) clamp(48px, 7vw, 88px);
  background: radial-gradient(60% 90% at 80% 100%, var(--accent), transparent)
    var(--primary);
  color: var(--card);
}
.hero-text {
  display: grid;
  flex: 1 1 22rem;
  justify-items: start;
  gap: 24px;
  font-size: clamp(1.125rem, 2vw, 1.3125rem);
}
.hero-text h1 {
  font-size: clamp(2.5rem, 7vw, 4.5rem);
  line-height: 1.02;
  letter-spacing: -0.02em;
}
.hero-text p {
  max-width: 32rem;
}
.hero-text .button {
  min-height: 56px;
  padding-inline: 28px;
  border: 0;
  color: var(--primary);
  font-size: 1.125rem;
  outline-color: var(--card);
}
.hero .card-figure {
  rotate: 2deg;
}
.features {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 18rem), 1fr));
  gap: clamp(28px, 4vw, 48px) 36px;
  padding-block: clamp(40px, 6vw, 72px);
  background: var(--card);
}
.features li {
  display: flex;
  gap: 14px;
}
.landing-footer {
  padding: 32px 20px;
  text-align: center;
}

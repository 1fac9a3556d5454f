:root {
  color-scheme: light dark;
  --brand: #c2410c;
  --on-brand: #ffffff;
  --background: #f1f5f9;
  --card: #ffffff;
  --border: #e2e8f0;
  --input-border: #8492a6;
  --text: #0f172a;
  --secondary-text: #58677d;
  --primary: #c2410c;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --card: #1e293b;
    --border: #334155;
    --input-border: #64748b;
    --text: #f8fafc;
    --secondary-text: #a3b1c5;
    --primary: #fb923c;
    --danger: #fca5a5;
    --danger-tint: #452733;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font: 16px/1.45 "DM Sans", system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  overflow: hidden;
  background: linear-gradient(150deg, transparent 30%, #ffffff30), var(--brand);
}

header svg {
  display: block;
  overflow: visible;
  width: 100%;
  height: 150px;
  fill: var(--on-brand);
}

main {
  position: relative;
  max-width: 440px;
  margin: -42px auto 0;
  padding: 0 20px 32px;
  text-align: center;
}

a {
  color: var(--primary);
}

strong {
  color: var(--text);
  font-weight: 500;
}

.logo {
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  margin: 0 auto;
  border-radius: 20px;
  box-shadow: 0 0 0 5px var(--background);
  background: var(--brand);
  color: var(--on-brand);
  font-size: 34px;
  font-weight: 700;
  object-fit: contain;
}

.center-name {
  margin: 14px 0 20px;
  font-size: 24px;
  font-weight: 700;
  line-height: 1.2;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  box-shadow: 0 2px 10px #0f172a0d;
  background: var(--card);
  text-align: left;
}

.card h1 {
  font-size: 20px;
}

.card > p {
  margin-top: 8px;
  color: var(--secondary-text);
}

label {
  display: block;
  margin: 16px 0 6px;
  font-size: 15px;
  font-weight: 500;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

input[aria-invalid="true"] {
  border-color: var(--danger);
}

.hint,
.errorlist {
  margin-top: 6px;
  padding: 0;
  color: var(--secondary-text);
  font-size: 14px;
  list-style: none;
}

.errorlist {
  color: var(--danger);
}

.notice {
  margin-top: 14px;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--danger-tint);
  color: var(--danger);
  font-size: 15px;
  font-weight: 500;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 54px;
  margin-top: 24px;
  border: 0;
  border-radius: 27px;
  box-shadow: 0 4px 12px #c2410c4d;
  background: linear-gradient(135deg, #d2460b, #b93c0b);
  color: #ffffff;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  scale: 0.97;
}

.link {
  display: inline-block;
  margin-top: 12px;
  padding: 12px;
  font-weight: 700;
  text-decoration: none;
}

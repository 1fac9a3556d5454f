/* The app's palette. Unfold's utilities are in a cascade layer, so these unlayered files win. */
:root {
  --font-sans: "DM Sans", system-ui, sans-serif;
  --background: #f1f5f9;
  --card: #ffffff;
  --fill: #e5ebf2;
  --border: #e2e8f0;
  --input-border: #8796ab;
  --foreground: #0f172a;
  --muted: #58677d;
  --primary: #c2410c;
  --primary-tint: #fff1e7;
  --success: #15753a;
  --success-tint: #dcfce7;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
  --info: #1d4ed8;
  --info-tint: #dbeafe;
  --solid: #c2410c;
  --solid-danger: #b91c1c;
  --on-solid: #ffffff;
  --accent: #f97316;
  --button-gradient: linear-gradient(135deg, #d2460b, #b93c0b);
  --card-gradient: linear-gradient(115deg, #b93c0b, #d2460b 55%, #fb923c);
  --card-shadow: 0 2px 10px rgb(15 23 42 / 5%);
  --floating-shadow: 0 10px 32px rgb(15 23 42 / 22%);
}

:root.dark {
  color-scheme: dark;
  --background: #0f172a;
  --card: #1e293b;
  --fill: #2b3950;
  --border: #334155;
  --input-border: #64748b;
  --foreground: #f8fafc;
  --muted: #a3b1c5;
  --primary: #fb923c;
  --primary-tint: #3b2f2c;
  --success: #4ade80;
  --success-tint: #173a32;
  --warning: #fcd34d;
  --warning-tint: #3f3620;
  --danger: #fca5a5;
  --danger-tint: #452733;
  --info: #93c5fd;
  --info-tint: #1e3a5f;
}

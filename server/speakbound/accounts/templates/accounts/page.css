:root {
  color-scheme: light dark;
  --background: #f8f9fc;
  --surface: #ffffff;
  --text: #1a2151;
  --text-secondary: #5f6478;
  --error: #b42318;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d112b;
    --surface: #181e42;
    --text: #f4f5fb;
    --text-secondary: #b9bedb;
    --error: #ffa59d;
  }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
header { padding: 20px; background: #1a2151; color: #dfffa0; font-size: 20px; font-weight: 700; text-align: center; }
main { max-width: 480px; margin: auto; padding: 16px; overflow-wrap: anywhere; }
h1 { font-size: 28px; line-height: 1.2; }
h2 { margin: 0; font-size: 16px; }
p { color: var(--text-secondary); }
p[role="alert"] { color: var(--error); }
a, label { color: var(--text); font-weight: 600; }
input, button { width: 100%; height: 52px; font: inherit; }
input { margin-top: 8px; padding: 0 16px; border: 1px solid var(--text-secondary); border-radius: 12px; background: var(--surface); color: inherit; }
button { margin-top: 16px; border: 0; border-radius: 26px; background: #94c23c; color: #0d112b; font-weight: 700; cursor: pointer; }
button.destructive { background: var(--error); color: var(--background); }
aside { margin-top: 24px; padding: 16px; border-radius: 16px; background: var(--surface); }
aside p { margin: 4px 0 0; }

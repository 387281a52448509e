:root {
  color-scheme: light dark;
  background: light-dark(#e8edf3, #141a26);
  color: light-dark(#0f172a, #e2e8f0);
  font:
    14px/20px Inter-Regular,
    sans-serif;
  accent-color: #0f766e;
}

body {
  margin: 0;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 20px;
}

.phone {
  display: grid;
  place-items: center;
  width: 390px;
  height: 844px;
  overflow: hidden;
  border-radius: 24px;
  background: light-dark(#f8fafc, #030711);
  box-shadow: 0 0 0 8px light-dark(#0f172a, #334155);
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  display: grid;
  gap: 10px;
  width: 340px;
}

h1,
p {
  margin: 0;
}

h1 {
  font:
    24px/30px PlusJakartaSans-Bold,
    sans-serif;
}

fieldset {
  display: grid;
  gap: 6px;
  margin: 0;
  padding: 8px 0 0;
  border: 0;
}

legend {
  padding: 0;
  font-family: Inter-SemiBold, sans-serif;
}

label {
  display: flex;
  justify-content: space-between;
  align-items: center;
}

button,
select {
  height: 32px;
  padding: 0 8px;
  border: 1px solid light-dark(#cbd5e1, #334155);
  border-radius: 8px;
  background: light-dark(#fff, #1d283a);
  font: inherit;
}

select {
  width: 200px;
}

/* In a phone-sized window, the app fills the viewport and the controls follow it. */
@media (width < 480px) {
  main {
    padding: 0 0 20px;
  }
  .phone {
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
}

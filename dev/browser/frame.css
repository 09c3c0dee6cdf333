html {
  height: 100%;
  overflow: hidden;
  background: #383838;
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
}
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #111;
}
#root {
  display: flex;
  height: 100%;
}
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}

/* A phone-sized frame in a desktop window. The transform confines fixed-position modals to it. */
@media (min-width: 600px) and (min-height: 500px) {
  html {
    display: grid;
    place-items: center;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 24px);
    border-radius: 28px;
    transform: translateZ(0);
  }
}

dialog {
  width: 250px;
  padding: 20px;
  border: 0;
  border-radius: 14px;
  background: #f4f4f4;
  color: #111;
  text-align: center;
}
dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}
dialog h2 {
  margin: 0;
  font-size: 17px;
}
dialog p {
  margin: 8px 0 16px;
  font-size: 14px;
  white-space: pre-line;
}
dialog form {
  display: flex;
  gap: 8px;
}
dialog input {
  flex: 1;
  padding: 10px;
  font-size: 15px;
}
dialog button {
  flex: 1;
  min-height: 44px;
  border: 0;
  border-radius: 8px;
  background: #e2e2e2;
  color: #1a55b0;
  font: 600 15px sans-serif;
  font-family: inherit;
}
dialog button.destructive {
  color: #b3261e;
}

/* react-native-web ignores a Switch's thumbColor while it is on, and uses teal. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

@import '@fontsource/figtree/latin-400.css';
@import '@fontsource/figtree/latin-700.css';

:root {
  --primary: #1d1283;
  --tint: #eeebff;
  --muted: #555555;
  --height: clamp(600px, 100vh - 140px, 844px);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #e8e6f0;
  color: #333333;
  font:
    15px/1.4 Figtree,
    sans-serif;
}
button,
select {
  min-height: 34px;
  padding: 0 14px;
  border: 0;
  border-radius: 17px;
  background: var(--tint);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
}
h2 {
  color: var(--primary);
  font-size: 16px;
}
code {
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--tint);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  user-select: all;
}

header {
  display: flex;
  align-items: center;
  gap: 24px;
  padding: 10px 24px;
  background: var(--primary);
  color: white;
}
h1 {
  flex: 1;
  padding-left: 50px;
  background: url('../../../mobile/assets/notification-icon.png') left / 38px
    no-repeat;
  font-size: 20px;
  line-height: 38px;
}
header a {
  color: inherit;
  font-weight: 700;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 20px;
  padding: 12px 20px;
}
.caption {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 8px 8px;
}
.caption select {
  background: white;
}
.device {
  position: relative;
  overflow: hidden;
  border: 6px solid #16132b;
  border-radius: 32px;
  background: white;
}
.device iframe {
  display: block;
  width: 375px;
  height: var(--height);
  border: 0;
}
.pushes {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
  gap: 6px;
}
.pushes button {
  display: grid;
  padding: 12px 16px;
  background: white;
  box-shadow: 0 6px 24px #0005;
  color: #333333;
  font-weight: 400;
  text-align: left;
  animation: arrive 0.25s;
}
@keyframes arrive {
  from {
    translate: 0 -100%;
  }
}

aside {
  display: flex;
  flex: 1 1 300px;
  flex-direction: column;
  gap: 12px;
  max-width: 460px;
  height: calc(var(--height) + 54px);
}
aside section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 10px;
  background: white;
}
.hint {
  color: var(--muted);
  font-size: 14px;
}
#fault {
  padding: 12px 16px;
  border-radius: 10px;
  background: #fff2d6;
  color: #8a5300;
}
#logins,
#jumps {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
#now {
  font-size: 20px;
  font-weight: 700;
}
.mailbox {
  flex: 1;
  min-height: 0;
}
#mail {
  overflow-y: auto;
  padding: 0;
  list-style: none;
}
#mail li {
  display: flex;
  align-items: center;
  gap: 8px;
  border-top: 1px solid #dddddd;
}
#mail button {
  display: grid;
  flex: 1;
  padding: 8px 0;
  border-radius: 0;
  background: none;
  color: inherit;
  font-weight: 400;
  text-align: left;
}
#fault:empty,
#mail:empty,
#mail:not(:empty) + .hint {
  display: none;
}

dialog {
  margin: auto;
  padding: 0 0 12px;
  border: 0;
  border-radius: 20px;
  background: #f7f7f7;
  text-align: center;
}
dialog::backdrop {
  background: #0008;
}
dialog iframe {
  width: min(580px, 90vw);
  height: 76vh;
  border: 0;
}

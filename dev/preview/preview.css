html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  color-scheme: dark;
  background: #26272b;
  color: white;
  font:
    14px Roboto,
    sans-serif;
}
button,
select {
  font: inherit;
  color: inherit;
  cursor: pointer;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 32px;
}

/* The phone */
.phone {
  position: relative;
  overflow: clip;
  background: black;
  user-select: none;
}
.phone * {
  scrollbar-width: none;
}
.phone input {
  outline: none;
}
/* A browser scrolls `overflow: hidden` to reveal a focused input, which would displace a sheet. */
.phone [aria-modal] > div {
  overflow: clip !important;
}
.phone.framed {
  border-radius: 32px;
}
.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}
.layer.paused,
.layer.paused * {
  visibility: hidden;
}

/* The simulated game and overlay windows */
.game-caption,
.game-exit {
  position: absolute;
  bottom: 0;
  margin: 0;
  padding: 0 16px;
  border: 0;
  background: none;
  font-size: 12px;
  line-height: 48px;
}
.game-caption {
  bottom: 28px;
  max-width: 60%;
  line-height: 16px;
  margin-bottom: 16px;
}
.game-exit {
  right: 0;
  font-weight: 700;
}
.meter-strip,
.toast,
.sound-bars {
  position: absolute;
  left: 50%;
  translate: -50%;
  margin: 0;
  pointer-events: none;
}
.meter-strip,
.toast,
.touch-lock p {
  width: max-content;
  max-width: 80%;
  padding: 5px 12px;
  border-radius: 14px;
  background: #000c;
  font-size: 12px;
}
.meter-strip {
  top: 8px;
}
.meter-strip b ~ b {
  margin-left: 10px;
}
.toast {
  bottom: 72px;
  padding: 10px 16px;
  font-size: 14px;
}
.sound-bars {
  bottom: 4px;
  display: flex;
  align-items: end;
  gap: 4px;
}
.sound-bars span {
  width: 6px;
  border-radius: 3px;
  background: #2ed373cc;
}
.bubble {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
}
.bubble.recording::after {
  content: '';
  position: absolute;
  top: 0;
  right: 0;
  width: 14px;
  height: 14px;
  border-radius: 50%;
  background: #ff453a;
}
.panel-window {
  position: absolute;
  top: 50%;
  translate: 0 -50%;
  display: flex;
}
.panel-window.portrait {
  width: min(388px, 100%);
  height: min(720px, 100% - 48px);
}
.panel-window.landscape {
  width: min(620px, 100% - 48px);
  height: min(440px, 100%);
}
.touch-lock {
  align-items: center;
  justify-content: center;
}
.touch-lock.idle {
  background: #000c;
}
.touch-lock button {
  width: 64px;
  height: 64px;
  border: 4px solid #3a3a3a;
  border-radius: 50%;
  background: #0d0d0d;
}
.touch-lock button:active {
  border-color: #2ed373;
  transition: border-color 2s linear;
}

/* Simulated system dialogs */
.system-scrim {
  align-items: center;
  justify-content: center;
  background: #000a;
}
.system-dialog {
  box-sizing: border-box;
  width: min(340px, 88%);
  max-height: 90%;
  overflow: auto;
  padding: 24px 24px 12px;
  border-radius: 28px;
  background: #2b2d33;
}
.system-dialog small {
  color: #b9bcc6;
}
.system-dialog h2 {
  margin: 6px 0 12px;
  font-weight: 500;
}
.system-dialog p {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.system-dialog :is(img, video) {
  width: 100%;
  border-radius: 12px;
}
.system-dialog .actions {
  text-align: right;
}
.system-dialog button {
  min-width: 64px;
  height: 48px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: #adc6ff;
  font-weight: 500;
}

/* Device controls */
.controls {
  width: 280px;
  max-height: 100%;
  overflow: auto;
}
.controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 10px 0;
  border: 1px solid #44464d;
  border-radius: 12px;
}
.controls legend {
  color: #b9bcc6;
}
.controls :is(label, p) {
  display: flex;
  align-items: center;
  gap: 6px;
  width: 100%;
  margin: 0;
  accent-color: #2ed373;
}
.controls :is(button, select) {
  padding: 6px 10px;
  border: 1px solid #55575f;
  border-radius: 8px;
  background: #34363c;
}

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Quadra</title>
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: Inter-ExtraBold;
        src: url(/fonts/Inter-ExtraBold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      #root:empty::before {
        content: 'Building the preview…';
        margin: auto;
        font-family: Inter-Regular;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      #demo-users {
        display: none;
      }

      /* The transform makes the phone-sized body the containing block of modals. */
      @media (min-width: 800px) {
        html {
          display: flex;
          align-items: center;
          justify-content: center;
          background: light-dark(#dde2e9, #07090b);
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          margin-right: 340px;
          transform: translateZ(0);
        }
        #root {
          border-radius: 28px;
          box-shadow: 0 12px 40px #10182833;
        }
        #demo-users {
          display: block;
          position: absolute;
          inset: 0 auto 0 430px;
          width: 300px;
          overflow-y: auto;
          font: 13px/18px Inter-Regular;
        }
        #demo-users h2 {
          margin: 0 0 12px;
          font: 17px Inter-Bold;
        }
        #demo-users button {
          width: 100%;
          margin-bottom: 6px;
          padding: 8px 14px;
          border: 0;
          border-radius: 12px;
          background: light-dark(#fff, #1c2025);
          font: inherit;
          text-align: left;
          white-space: pre-line;
          cursor: pointer;
        }
        #demo-users button::first-line {
          font-family: Inter-SemiBold;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="demo-users">
      <h2>Demo users</h2>
      <div id="demo-user-buttons"></div>
      <button id="play-push-script">Replay the latest alerts</button>
      <p id="demo-status"></p>
      <a href="/dev-tools/" target="_blank">Sent codes and emails</a>
    </aside>
    <script defer src="/dev/main.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>

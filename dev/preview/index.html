<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Installbay preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 32px;
        margin: 0;
        background: #d5dce6;
        color: #0d2647;
        font:
          14px/1.5 system-ui,
          sans-serif;
      }
      iframe {
        width: 100vw;
        height: 100dvh;
        border: 0;
      }
      #controls {
        width: 320px;
        padding: 16px;
      }
      fieldset {
        margin: 0 0 12px;
        border: 0;
        border-radius: 12px;
        background: white;
      }
      legend {
        float: left;
        width: 100%;
        font-weight: 700;
      }
      label {
        display: block;
        clear: both;
      }
      @media (min-width: 720px) {
        iframe {
          width: 390px;
          height: min(844px, 100vh - 32px);
          margin-top: 16px;
          border-radius: 32px;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Phone" src="./phone.html"></iframe>
    <div id="controls"></div>
    <script type="module" src="./ControlPanel.tsx"></script>
  </body>
</html>

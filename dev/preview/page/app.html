<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Pipit</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      #root {
        display: flex;
        -webkit-font-smoothing: antialiased;
      }
      #progress {
        margin: auto;
        text-align: center;
        font: 13px/20px Inter-Regular;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="progress"><progress></progress><br />Bundling. The first run takes about a minute.</p>
    </div>
    <script
      async
      src="{{bundlePath}}"
      onerror="
        document.getElementById('progress').textContent = 'Bundling failed. See the terminal.'
      "
    ></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Pipit preview</title>
    <link rel="icon" href="data:," />
    <script>
      if (matchMedia('(max-width: 760px), (max-height: 480px)').matches) {
        location.replace('/app' + location.search);
      }
    </script>
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 48px;
        min-height: 100vh;
        margin: 0;
        font: 14px/20px Inter-Regular;
        color: light-dark(#101418, #f0f6fc);
        background: light-dark(#eaeef2, #05080c);
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 8px solid light-dark(#101418, #30363d);
        border-radius: 28px;
      }
      form {
        display: grid;
        gap: 12px;
        width: 280px;
      }
      h1 {
        margin: 0;
        font: 20px/26px Inter-Bold;
      }
      fieldset {
        display: grid;
        gap: 6px;
        margin: 0;
        padding: 12px;
        border: 1px solid light-dark(#d8dee4, #30363d);
        border-radius: 8px;
        background: light-dark(#ffffff, #161b22);
      }
      legend {
        float: left;
        padding: 0;
        font: 12px/16px Inter-Medium;
        text-transform: uppercase;
        color: light-dark(#59636e, #9aa4af);
      }
      p {
        display: flex;
        justify-content: space-between;
        margin: 0;
      }
      code {
        font: 13px/20px JetBrainsMono-Regular;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <iframe src="/app" title="Pipit" allow="clipboard-write"></iframe>
    <form data-server-url="{{serverUrl}}" autocomplete="off">
      <h1>Pipit preview</h1>
      <fieldset>
        <legend>Test login</legend>
        <p>Organization <code>{{organization}}</code></p>
        <p>Token <code>{{token}}</code></p>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <label><input type="checkbox" name="offline" /> Offline</label>
      </fieldset>
      <fieldset>
        <legend>Service fault</legend>
        <label><input type="radio" name="fault" value="none" checked /> None</label>
        <label><input type="radio" name="fault" value="unauthorized" /> 401 token expired</label>
        <label><input type="radio" name="fault" value="forbidden" /> 403 no permission</label>
        <label><input type="radio" name="fault" value="conflict" /> 412 conflict on save</label>
        <label><input type="radio" name="fault" value="throttled" /> 429 throttled</label>
        <label><input type="radio" name="fault" value="server" /> 500 server error</label>
        <label><input type="radio" name="fault" value="slow" /> Slow (3 s)</label>
        <label><input type="radio" name="fault" value="timeout" /> Timeout (over 30 s)</label>
        <label><input type="radio" name="fault" value="unreachable" /> Unreachable</label>
      </fieldset>
      <fieldset>
        <legend>Reset the data</legend>
        <p>
          <button value="demo">Demo</button>
          <button value="empty">Empty</button>
          <button value="large">Large</button>
        </p>
      </fieldset>
    </form>
    <script src="/controls.js"></script>
  </body>
</html>

<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5"
    />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src data: blob:; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'"
    />
    <title>PDF</title>
  </head>
  <body style="margin: 0">
    <script type="module" src="./viewer.ts"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- In a browser, the Firestore SDK loads an image from google.com after a lost connection. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' blob: data: http://127.0.0.1:*" />
    <title>Porchlight</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      /* On a phone, a multiline TextInput grows with its text. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

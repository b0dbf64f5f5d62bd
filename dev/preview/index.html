<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Handa</title>
    <link rel="icon" href="data:," />
    <style>
      /* Phones draw missing glyphs, such as Greek letters, in the system font; browsers default to a serif.
         A family's earlier face supplies the glyphs that its later face lacks. */
      @font-face {
        font-family: BricolageGrotesque-Regular;
        src: local('Arial'), local('DejaVu Sans');
      }
      @font-face {
        font-family: BricolageGrotesque-Regular;
        src: url('../../assets/fonts/BricolageGrotesque-Regular.ttf');
      }
      @font-face {
        font-family: BricolageGrotesque-Medium;
        src: local('Arial'), local('DejaVu Sans');
      }
      @font-face {
        font-family: BricolageGrotesque-Medium;
        src: url('../../assets/fonts/BricolageGrotesque-Medium.ttf');
      }
      @font-face {
        font-family: BricolageGrotesque-Bold;
        src: local('Arial'), local('DejaVu Sans');
      }
      @font-face {
        font-family: BricolageGrotesque-Bold;
        src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
      }
      @font-face {
        font-family: BricolageGrotesque-ExtraBold;
        src: local('Arial'), local('DejaVu Sans');
      }
      @font-face {
        font-family: BricolageGrotesque-ExtraBold;
        src: url('../../assets/fonts/BricolageGrotesque-ExtraBold.ttf');
      }

      /* On a phone, text in a row shrinks only with flexShrink, and then below its longest word. */
      :where([dir='auto']) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
      }
      /* On a phone, a multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }

      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      body {
        -webkit-font-smoothing: antialiased;
      }
      * {
        text-rendering: geometricPrecision;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

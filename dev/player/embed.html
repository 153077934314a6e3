<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Fake player</title>
    <style>
      body {
        display: flex;
        flex-direction: column;
        align-items: center;
        justify-content: center;
        height: 100vh;
        margin: 0;
        overflow: hidden;
        background: #161a3f;
        color: #fff;
        font: 700 2vw sans-serif;
        user-select: none;
      }
      p {
        margin: 1vw 5vw;
        text-align: center;
      }
      #title {
        position: fixed;
        top: 4vh;
      }
      #line {
        background: linear-gradient(90deg, #5ee0ff var(--sung), #fff var(--sung));
        -webkit-background-clip: text;
        color: transparent;
        font-size: 4.8vw;
      }
      #next-line {
        color: #a5a9d6;
        font-size: 3.6vw;
      }
      footer {
        position: fixed;
        bottom: 5vh;
        color: #a5a9d6;
      }
    </style>
  </head>
  <body>
    <p id="title"></p>
    <p id="line"></p>
    <p id="next-line"></p>
    <footer>Development player, no sound · <span id="time"></span></footer>
    <video src="silence.wav" preload="auto" loop playsinline hidden></video>
    <script src="embed.js"></script>
  </body>
</html>

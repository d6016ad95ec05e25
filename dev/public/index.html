<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Walkdown</title>
    <!-- Expo injects the release entry into this page, and its adapters need a phone. -->
    <script>
      location.replace(`/preview.html${location.search}`);
    </script>
  </head>
  <body></body>
</html>

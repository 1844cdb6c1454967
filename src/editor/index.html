<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
        <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; child-src blob:" />
        <title>Dotcade</title>
        <!-- style -->
    </head>
    <body>
        <!-- scripts -->
    </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Google Wallet stand-in</title>
    <style>
      body { margin: 0 auto; max-width: 380px; padding: 24px 20px; background: #f1f5f9; color: #0f172a; font: 16px/1.4 system-ui, sans-serif; }
      h1 { margin: 0; font-size: 22px; }
      h2 { margin: 12px 0 0; font-size: 24px; }
      p { margin: 4px 0; color: #58677d; }
      article { margin: 20px 0; padding: 20px; border-top: 10px solid; border-radius: 20px; background: #fff; overflow-wrap: anywhere; }
      figure { margin: 12px 0 0; text-align: center; font-weight: 600; }
      button { width: 100%; height: 54px; margin-top: 12px; border: 0; border-radius: 27px; background: #1f1f1f; color: #fff; font: inherit; font-weight: 600; }
    </style>
  </head>
  <body>
    <h1>Google Wallet stand-in</h1>
    <p>For development. Nothing is sent to Google.</p>
    <article style="border-color: {{ pass.hexBackgroundColor }}">
      <strong>{{ pass.cardTitle.defaultValue.value }}</strong>
      <h2>{{ pass.header.defaultValue.value }}</h2>
      <p>{{ pass.subheader.defaultValue.value }} · {{ pass.state|title }}</p>
      {% for module in pass.textModulesData %}
      <p>{{ module.header }} {{ module.body }}</p>
      {% endfor %}
      <figure>
        <img src="{{ qr_code_url }}" alt="QR code" width="200" height="200" />
        <figcaption>{{ pass.barcode.alternateText }}</figcaption>
      </figure>
    </article>
    <form method="post">
      {% csrf_token %}
      {% if pass.hasUsers %}
      <p role="status">Saved. You can return to the app.</p>
      <button name="action" value="remove">Remove from wallet</button>
      {% else %}
      <button name="action" value="save">Save to wallet</button>
      {% endif %}
    </form>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Monthcast preview: links</title>
    <link rel="icon" href="/favicon.svg" />
  </head>
  <body style="font: 1rem/1.8 system-ui">
    <h1>Links in the preview</h1>
    <h2 id="privacy-policy">Privacy Policy</h2>
    <p>A phone opens the address in <code>PRIVACY_POLICY_URL</code>.</p>
    <h2 id="terms">Terms of Use</h2>
    <p>A phone opens the address in <code>TERMS_URL</code>.</p>
    <h2 id="subscriptions">Subscriptions</h2>
    <p>
      A phone opens its store. Here, each link changes every subscription bought
      in this browser, and opens the first device.
    </p>
    <ul>
      <li><a href="/?subscription=cancelled">Cancel</a></li>
      <li>
        <a href="/?subscription=grace">Fail a payment, with a grace period</a>
      </li>
      <li><a href="/?subscription=unpaid">End the grace period unpaid</a></li>
      <li><a href="/?subscription=ended">Let it expire</a></li>
      <li><a href="/?subscription=renewing">Pay, or subscribe again</a></li>
    </ul>
  </body>
</html>

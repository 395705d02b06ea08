{{define "text"}}{{.Primary}} <small aria-hidden="true">{{.Secondary}}</small>{{end -}}
<!doctype html>
<html lang="{{or .Language "en"}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{(.OrderText "Card details" "カード情報").Primary}}</title>
<link rel="icon" href="data:,">
<style>
  :root { color-scheme: dark; }
  * { box-sizing: border-box; margin: 0; }
  body { background: #0a0a0f; color: #f0efe8; font: 15px/1.5 Inter, "BIZ UDPGothic", system-ui, sans-serif; }
  main { display: grid; gap: 20px; max-width: 440px; margin: auto; padding: 20px; }
  h1 { font-size: 26px; line-height: 1.3; }
  h1 small, p small { display: block; }
  small { color: #a9a7b1; font-size: 13px; font-weight: 400; }
  form { display: grid; grid-template-columns: 1fr 1fr; gap: 16px 12px; }
  form > :first-child, button { grid-column: 1 / -1; }
  label { display: grid; margin-bottom: 8px; font-weight: 600; line-height: 1.35; }
  input {
    width: 100%; height: 52px; padding: 0 16px; border: 1px solid #ffffff21; border-radius: 14px;
    background: #1c1c26; color: inherit; font: inherit; font-size: 17px; font-variant-numeric: tabular-nums;
  }
  input::placeholder { color: #908e9b; }
  input[aria-invalid="true"] { border-color: #f27474; }
  :focus-visible { outline: 2px solid #d9b85c; outline-offset: 2px; }
  [role="alert"] { margin-top: 6px; color: #f27474; font-size: 13px; }
  button {
    min-height: 54px; margin-top: 4px; border: 0; border-radius: 18px; cursor: pointer;
    background: linear-gradient(90deg, #c9a84c, #e8c76b); color: #0a0a0f; font: inherit; font-size: 16px; font-weight: 700;
  }
  button small { margin-left: 4px; color: inherit; }
  button:active { transform: scale(.98); }
  .notice { padding: 16px; border: 1px solid #ffffff12; border-radius: 20px; background: #13131a; }
  .notice code { display: block; margin-top: 8px; color: #d9b85c; font: inherit; font-size: 17px; font-weight: 700; user-select: all; }
  a { color: #d9b85c; padding: 12px 0; }
</style>
</head>
<body>
<main>
{{if .IsCompleted}}
  <h1>{{template "text" .OrderText "Card confirmed" "カードを確認しました"}}</h1>
  <a href="{{.ReturnURL}}">{{template "text" .OrderText "Continue" "続ける"}}</a>
  <script>
    const returnUrl = {{.ReturnURL}};
    // The browser preview frames this page, and cannot observe a frame's navigation.
    if (window.parent !== window) parent.postMessage({ navigatedTo: returnUrl }, '*');
    else location.replace(returnUrl);
  </script>
{{else if .IsExpired}}
  <h1>{{template "text" .OrderText "This form has expired" "フォームの有効期限が切れました"}}</h1>
  <p>{{template "text" .OrderText "Close it and add your card again." "この画面を閉じて、もう一度カードを登録してください。"}}</p>
{{else}}
  <h1>{{template "text" .OrderText "Card details" "カード情報"}}</h1>
  <form method="post">
    <div>
      <label for="number">{{template "text" .OrderText "Card number" "カード番号"}}</label>
      <input id="number" name="number" value="{{.Number.Value}}" inputmode="numeric" autocomplete="off"
        placeholder="0000 0000 0000 0000" aria-invalid="{{.Number.IsInvalid}}">
      {{if .Number.IsInvalid}}
      <p role="alert">{{(.OrderText "Check the digits on your card." "カード番号をご確認ください。").Primary}}</p>
      {{end}}
    </div>
    <div>
      <label for="expiry">{{template "text" .OrderText "Expiry (MM/YY)" "有効期限（月/年）"}}</label>
      <input id="expiry" name="expiry" value="{{.Expiry.Value}}" inputmode="numeric" autocomplete="off"
        placeholder="MM/YY" aria-invalid="{{.Expiry.IsInvalid}}">
      {{if .Expiry.IsInvalid}}
      <p role="alert">{{(.OrderText "Enter this month or a later one." "今月以降の期限を入力してください。").Primary}}</p>
      {{end}}
    </div>
    <div>
      <label for="cvc">{{template "text" .OrderText "CVC" "セキュリティコード"}}</label>
      <input id="cvc" name="cvc" value="{{.CVC.Value}}" inputmode="numeric" autocomplete="off"
        placeholder="123" aria-invalid="{{.CVC.IsInvalid}}">
      {{if .CVC.IsInvalid}}
      <p role="alert">{{(.OrderText "Enter 3 or 4 digits." "3桁または4桁で入力してください。").Primary}}</p>
      {{end}}
    </div>
    <button>{{template "text" .OrderText "Save card" "カードを保存"}}</button>
  </form>
  <p class="notice">
    {{template "text" .OrderText "Test gateway: no money moves. Use this card." "テスト用の決済です。次の番号をお使いください。"}}
    <code>4242 4242 4242 4242</code>
  </p>
  <script>
    // A numeric keypad has no slash.
    document.getElementById('expiry').addEventListener('input', ({ target }) => {
      target.value = target.value.replace(/^(\d\d)(\d)/, '$1/$2');
    });
  </script>
{{end}}
</main>
</body>
</html>

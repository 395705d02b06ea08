:root {
  color-scheme: dark;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 440px;
  margin: auto;
  padding: 20px;
  background: #0a0a0f;
  color: #f0efe8;
  font-family: Inter, 'BIZ UDPGothic', system-ui, sans-serif;
  line-height: 1.4;
  overflow-wrap: anywhere;
}
[lang='en'] {
  display: block;
  color: #a9a7b1;
  font-size: 0.8125rem;
  font-weight: 400;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
  font-size: 1.1875rem;
  font-weight: 700;
}
header::before {
  content: '';
  width: 12px;
  height: 12px;
  border: 5px solid #d9b85c;
  border-radius: 50%;
}
.banner {
  padding: 24px 16px;
  border-radius: 24px;
  color: #0a0a0f;
  text-align: center;
}
.success {
  background: #34c97e;
}
.warning {
  background: #f5a04a;
}
.danger {
  background: #f27474;
}
.info {
  background: linear-gradient(135deg, #e8c76b, #c9a84c);
}
svg {
  width: 64px;
  fill: none;
  stroke: currentColor;
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
}
h1 {
  font-size: 2.5rem;
  line-height: 1.3;
}
.info h1 {
  font-size: 1.375rem;
  line-height: 1.6;
}
h1 [lang='en'] {
  color: inherit;
  font-size: 1.1875rem;
  font-weight: 700;
}
.card {
  margin-top: 12px;
  padding: 4px 20px;
  border: 1px solid #ffffff12;
  border-radius: 20px;
  background: #13131a;
}
h2,
p {
  padding: 16px 0;
}
h2 {
  font-size: 1.375rem;
}
p {
  line-height: 1.6;
}
:is(h2, p) [lang='en'] {
  margin-top: 4px;
  font-size: 0.9375rem;
}
dl div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 10px 0;
  border-top: 1px solid #ffffff12;
}
dt {
  flex: none;
}
dd {
  font-size: 1.0625rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  text-align: right;
}

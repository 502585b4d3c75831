interface QrImageProps {
  text: string;
}

export function QrImage({text}: QrImageProps) {
  return (
    <img
      className="qr"
      src={`/dev/qr/${encodeURIComponent(text)}`}
      alt={`QR code of ${text}`}
    />
  );
}

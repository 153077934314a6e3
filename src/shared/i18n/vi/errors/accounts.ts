import type { accountErrors as english } from '../../en/errors/accounts'

export const accountErrors: typeof english = {
  invalidEmail: 'Nhập địa chỉ email, ví dụ ten@example.com',
  emailRejected: 'Máy chủ thư từ chối địa chỉ này. Hãy kiểm tra rồi thử lại.',
  emailUnavailable: 'Chưa gửi được email đăng nhập. Hãy thử lại sau giây lát.',
  signInLinkInvalid: 'Liên kết đăng nhập đã hết hạn hoặc đã được dùng. Hãy yêu cầu liên kết mới.',
  signInMethodNotConfigured: 'Cách đăng nhập này chưa dùng được. Hãy đăng nhập bằng email.',
  signInProviderUnavailable:
    'Dịch vụ đăng nhập không phản hồi. Hãy thử lại hoặc đăng nhập bằng email.',
  identityTokenInvalid: 'Không xác nhận được lần đăng nhập này. Hãy thử lại.',
  invalidPlaylistName: 'Nhập tên danh sách phát từ {{min}} đến {{max}} ký tự',
  invalidPlaylistQuery: 'Tìm với tối đa {{max}} ký tự',
  playlistNotFound: 'Không tìm thấy danh sách phát',
  playlistSongNotFound: 'Bài hát đó không còn trong danh sách phát',
  playlistLimitReached: 'Đã đạt giới hạn danh sách phát ({{limit}})',
  playlistFull: 'Danh sách phát đã đầy ({{limit}})',
  followLimitReached: 'Bạn có thể theo dõi tối đa {{limit}} danh sách phát',
  cannotFollowOwnPlaylist: 'Danh sách phát này là của bạn',
  storeNotConfigured: 'Chưa thể mua Premium từ cửa hàng này',
  storeUnavailable: 'Cửa hàng chưa xác nhận giao dịch. Hãy thử Khôi phục giao dịch sau giây lát.',
  receiptInvalid: 'Cửa hàng không nhận ra giao dịch này',
  purchasePending:
    'Thanh toán đang chờ xử lý. Hãy dùng Khôi phục giao dịch khi đã thanh toán xong.',
  purchaseExpired: 'Gói đăng ký này đã hết hạn',
  purchaseRevoked: 'Giao dịch này đã được hoàn tiền hoặc đã bị hủy',
  purchaseOwnedByOtherAccount: 'Giao dịch này thuộc về một tài khoản Songround khác'
}

import { GOOGLE_PRIVACY_URL, YOUTUBE_TERMS_URL, type LegalDocument } from './legal-document'

export const vietnamesePrivacyPolicy: LegalDocument = {
  sections: [
    {
      title: 'Dữ liệu chúng tôi lưu',
      paragraphs: [
        'Với mọi người dùng: tên hiển thị, một mã định danh ngẫu nhiên, thời điểm tạo mã và ngày bạn dùng Songround gần nhất.',
        'Nếu bạn đăng nhập: địa chỉ email của bạn. Với Apple hoặc Google, chúng tôi lưu thêm mã định danh do họ cấp; riêng Apple có thêm một mã chỉ dùng để ngắt liên kết với Songround khi bạn xóa tài khoản.',
        'Với phòng hát: tên và cài đặt của phòng, ai tham gia và vào lúc nào, các bài mỗi người đã chọn, số sao đánh giá, điểm số, bản tổng kết, cùng tên và loại của từng màn hình đã ghép nối. Mật khẩu phòng và mã phiên chỉ được lưu dưới dạng băm.',
        'Danh sách phát của bạn, các danh sách bạn theo dõi và số lần bạn tìm thêm trên YouTube trong ngày.',
        'Nếu bạn mua Premium: cửa hàng, sản phẩm, mã giao dịch của cửa hàng và ngày hết hạn. Chúng tôi không bao giờ thấy thông tin thanh toán của bạn.'
      ]
    },
    {
      title: 'Dữ liệu chúng tôi không lưu',
      paragraphs: [
        'Chúng tôi không lưu video, âm thanh, vị trí, danh bạ hay lịch sử tìm kiếm. Camera chỉ dùng để đọc mã QR ngay trên thiết bị. Địa chỉ IP của bạn được giữ tối đa một giờ để hạn chế lạm dụng. Bản thân Songround không có quảng cáo hay công cụ phân tích, và chúng tôi không bán dữ liệu của bạn.'
      ]
    },
    {
      title: 'Trên thiết bị của bạn',
      paragraphs: [
        'Ứng dụng hoặc trình duyệt giữ mã phiên, tên và gói của bạn, ngôn ngữ và các phòng gần đây. Songround không đặt cookie.'
      ]
    },
    {
      title: 'Người khác thấy gì',
      paragraphs: [
        'Những người trong phòng thấy tên, bài hát và điểm của bạn trên điện thoại của họ và trên TV. Họ không bao giờ thấy địa chỉ email hay số sao bạn đã cho. Bất kỳ ai dùng Songround đều có thể thấy danh sách phát bạn công khai, kèm tên của bạn.'
      ]
    },
    {
      title: 'YouTube',
      paragraphs: [
        'Songround dùng Dịch vụ API YouTube (YouTube API Services) để tìm bài hát và trình phát nhúng của YouTube để phát. Chúng tôi lưu mã, tiêu đề, thời lượng và địa chỉ hình thu nhỏ của từng video, rồi làm mới hoặc xóa chúng trong vòng 30 ngày. Chúng tôi không truy cập tài khoản YouTube của bạn.',
        'Khi bạn tìm thêm trên YouTube hoặc dán liên kết, máy chủ gửi từ khóa hoặc mã video đó cho YouTube mà không kèm danh tính của bạn. Hình thu nhỏ và video được tải trực tiếp từ YouTube, nên Google nhận được địa chỉ IP của thiết bị, và trình phát có thể đặt cookie và hiện quảng cáo.'
      ],
      links: [
        { label: 'Chính sách quyền riêng tư của Google', url: GOOGLE_PRIVACY_URL },
        { label: 'Điều khoản dịch vụ của YouTube', url: YOUTUBE_TERMS_URL }
      ]
    },
    {
      title: 'Các dịch vụ khác',
      paragraphs: [
        'Nhà cung cấp dịch vụ thư nhận địa chỉ email của bạn để gửi liên kết đăng nhập. Apple hoặc Google nhận mã định danh ngẫu nhiên của bạn khi bạn mua hàng.',
        'Trên Android, Google ML Kit đọc mã QR ngay trên thiết bị của bạn. ML Kit không gửi hình ảnh cho Google, nhưng có gửi số liệu sử dụng kèm kiểu thiết bị và mã cài đặt. Google Cast có thể gửi số liệu tương tự.',
        'Khi gặp lỗi, ứng dụng điện thoại có thể gửi cho Sentry loại lỗi, vị trí lỗi trong mã nguồn, phiên bản ứng dụng và hệ điều hành, cùng kiểu thiết bị. Báo cáo không chứa tên, địa chỉ email, mã phòng hay nội dung tìm kiếm.'
      ]
    },
    {
      title: 'Xóa dữ liệu của bạn',
      paragraphs: [
        'Chúng tôi giữ dữ liệu cho đến khi bạn xóa. Dữ liệu của khách cũng bị xóa sau hai năm không sử dụng.',
        'Hãy mở Tài khoản trong ứng dụng hoặc trên trang này rồi chọn Xóa tài khoản hoặc Xóa dữ liệu khách. Thông tin đăng nhập, danh sách phát, lượt theo dõi, đánh giá và lịch sử mua hàng của bạn bị xóa ngay, và các phòng bạn làm chủ sẽ kết thúc. Các buổi hát trước vẫn giữ tên phòng, bài hát và điểm số, nhưng không còn tên bạn.'
      ],
      links: [{ label: 'Mở Tài khoản', url: '/account' }]
    }
  ],
  contact: {
    title: 'Liên hệ',
    paragraphs: [
      'Hãy gửi thư cho chúng tôi nếu bạn có câu hỏi, khiếu nại về quyền riêng tư hoặc cần bản sao dữ liệu của mình.'
    ]
  }
}
